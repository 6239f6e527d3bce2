export type AttendanceRoutes = {
  Scan: undefined;
};
