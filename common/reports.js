export const REPORT_REASON_LABELS = {
  harassment: 'Harassment or abuse',
  scam: 'Scam or fraud',
  impersonation: 'False identity',
  inappropriate: 'Inappropriate content',
  other: 'Something else',
};
