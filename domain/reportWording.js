export const ISSUE_LABELS = {
  wrong_ownership: 'Wrong ownership',
  closed: 'Closed',
  wrong_details: 'Wrong details',
  missing_place: 'Missing place',
  other: 'Other',
};

export const REPORT_STATUSES = ['pending', 'approved', 'rejected'];
export const DAILY_REPORT_LIMIT = 10;

export const REPORT_MESSAGES = {
  sent: 'Thanks — a person will review this.',
  duplicate: 'You already have a pending report for this place.',
  dailyLimit: `You have reached the daily limit of ${DAILY_REPORT_LIMIT} pending reports. Try again tomorrow.`,
  offline: 'You are offline. Reporting needs a connection.',
};
