/** A host name of 60 characters. */
export const LONG_HOST = 'time-server-1.building-seven.north-campus.university.example';
