/** What the user reads when `su` does not grant access. */
export const ROOT_UNAVAILABLE_MESSAGES = {
  denied: {
    title: 'Root access was denied',
    body: 'Allow Sixpip in your root manager, then try again.',
  },
  absent: {
    title: 'No root access found',
    body: 'If this phone is rooted, allow Sixpip in your root manager, then try again.',
  },
} as const;

export const ROOT_PROBE_MESSAGE = {
  title: 'Checking for root',
  body: 'If your root manager asks, allow Sixpip so that it can set the clock for you.',
} as const;
