/** Addresses on the demo map, as they are typed into the address search. */
export const DEMO_ADDRESSES = {
  depot: '12 Bourke Road, Alexandria',
  tenKmFromDepot: '7 Lyons Road, Drummoyne',
  /** The fastest road from the depot is the tolled Harbour Bridge. */
  northSydney: '20 Pacific Highway, North Sydney',
  mosman: '91 Military Road, Mosman',
  newtown: '46 King Street, Newtown',
  glebe: '19 Glebe Point Road, Glebe',
  balmain: '56 Darling Street, Balmain',
  paddington: '52 Oxford Street, Paddington',
  bondi: '34 Bondi Road, Bondi',
  randwick: '55 Avoca Street, Randwick',
  city: '23 George Street, Sydney',
};
