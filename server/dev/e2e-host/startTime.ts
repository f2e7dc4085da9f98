/** Every end-to-end test starts at 10:42 on Tuesday 12 January 2027 in Sydney, whatever the real time. */
export const START_TIME = new Date('2027-01-12T10:42:00+11:00');
export const TODAY = '2027-01-12';
