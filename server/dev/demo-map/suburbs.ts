import {parsePoint} from './plane.ts';

/** Name, postcode and centre. An earlier suburb's label wins where two would overlap. */
const SUBURB_LIST = `
  Sydney 2000 868,208; Alexandria 2015 908,195; Bondi 2026 892,266; Balmain 2041 858,180; North Sydney 2060 838,206;
  Marrickville 2204 910,155; Randwick 2031 914,243; Mosman 2088 830,243; Ashfield 2131 888,125; Maroubra 2035 945,240;
  Rockdale 2216 953,138; Leichhardt 2040 882,157; Lane Cove 2066 815,168; Burwood 2134 878,104; Mascot 2020 926,195;
  Surry Hills 2010 885,211; Newtown 2042 897,179; Glebe 2037 880,186; Paddington 2021 884,229; Redfern 2016 893,205;
  Woollahra 2025 886,243; Double Bay 2028 878,244; Rose Bay 2029 874,269; Vaucluse 2030 856,277; Bronte 2024 903,260;
  Coogee 2034 922,253; Kensington 2033 910,221; Kingsford 2032 926,230; Rosebery 2018 917,205; Botany 2019 946,200;
  Pagewood 2035 942,220; Matraville 2036 960,230; Little Bay 2036 980,243; Potts Point 2011 871,225; Pyrmont 2009 870,194;
  Rozelle 2039 865,170; Annandale 2038 881,171; Stanmore 2048 895,164; St Peters 2044 913,176; Tempe 2044 923,161;
  Dulwich Hill 2203 903,139; Haberfield 2045 879,139; Five Dock 2046 866,129; Drummoyne 2047 853,152; Concord 2137 857,103;
  Strathfield 2135 876,84; Campsie 2194 912,102; Canterbury 2193 909,120; Earlwood 2206 923,128; Arncliffe 2205 938,146;
  Bexley 2207 948,122; Kingsgrove 2208 938,100; Kogarah 2217 968,134; Hurstville 2220 965,104; Croydon Park 2133 895,106;
  Belmore 2192 918,82; Belfield 2191 898,82; Rhodes 2138 832,89; Ryde 2112 814,106; Gladesville 2111 828,128;
  Hunters Hill 2110 835,148; Crows Nest 2065 826,202; Greenwich 2065 829,184; Neutral Bay 2089 834,221;
  Chatswood 2067 797,182; Northbridge 2063 810,214; North Ryde 2113 802,134; Balgowlah 2093 796,260; Manly 2095 796,284`;

export const SUBURBS = SUBURB_LIST.split(';').map(entry => {
  const [, name = '', postcode = '', centre = ''] = /(\S.*) (\d{4}) (\S+)/.exec(entry) ?? [];
  return {name, postcode, centre: parsePoint(centre)};
});

export type Suburb = (typeof SUBURBS)[number];
