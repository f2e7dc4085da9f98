export type ReportName =
  | 'daily'
  | 'bookings'
  | 'cod'
  | 'capacity'
  | 'deliveryTime'
  | 'failedByReason'
  | 'failedByDriver'
  | 'feedback'
  | 'drivers'
  | 'staff';

export type ReportParams = {
  Calendar: undefined;
  Reports: undefined;
  Report: {name: ReportName};
};
