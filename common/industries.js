export const INDUSTRY_LABELS = {
  business: 'Business',
  tech: 'Tech',
  career: 'Career',
  creative: 'Creative',
  legal: 'Legal',
  finance: 'Finance',
  health: 'Health',
  education: 'Education',
  marketing: 'Marketing',
  coaching: 'Coaching',
  consulting: 'Consulting',
  tutoring: 'Tutoring',
  workshops: 'Workshops',
};

export const INDUSTRIES = Object.keys(INDUSTRY_LABELS);
