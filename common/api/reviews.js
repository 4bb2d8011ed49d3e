import { z } from 'zod';
import { id, idParams, instant, pageOf, pageQuery, paragraphs, person } from './fields.js';

export const REVIEW_WINDOW_DAYS = 14;
const STARS_MESSAGE = 'Choose one to five stars.';

const review = z.object({
  id,
  author: person,
  stars: z.int(),
  text: z.string(),
  createdAt: instant,
});

export const reviewsApi = {
  createReview: {
    method: 'post',
    path: '/reviews',
    summary: 'Review a call or work session that you paid for: once, within 14 days',
    body: z.object({
      sessionId: id,
      stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
      text: paragraphs({ max: 1000, label: 'your review' }).default(''),
    }),
    reply: review,
  },
  getSessionReview: {
    method: 'get',
    path: '/sessions/:id/review',
    summary: 'Whether you can still review a session, and the stars you gave it',
    params: idParams,
    reply: z.object({ open: z.boolean(), stars: z.int().nullable() }),
  },
  listReviews: {
    method: 'get',
    path: '/experts/:id/reviews',
    summary: "Each reviewer's latest review of an expert, newest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(review),
  },
};
