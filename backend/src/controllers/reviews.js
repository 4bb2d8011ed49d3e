import { addReview, describeSessionReview, listReviewsOf } from '../services/reviews/reviews.js';

export const createReview = ({ userId, body }) => addReview(userId, body);

export const getSessionReview = ({ userId, params }) => describeSessionReview(userId, params.id);

export const listReviews = ({ userId, params, query }) => listReviewsOf(userId, params.id, query);
