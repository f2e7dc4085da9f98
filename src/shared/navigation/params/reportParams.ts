export type ReportParams = {
  Calendar: undefined;
  Reports: undefined;
};
