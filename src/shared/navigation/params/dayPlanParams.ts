export type DayPlanParams = {
  DayPlan: {date: string};
  AddToRoute: {bookingId: string};
};
