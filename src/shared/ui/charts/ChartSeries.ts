export interface ChartSeries {
  key: string;
  label: string;
  color: string;
}
