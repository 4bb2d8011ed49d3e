import { REVIEW_WINDOW_DAYS } from '#common/api/reviews.js';
import { ExpertProfile } from '../../models/ExpertProfile.js';
import { Meter } from '../../models/Meter.js';
import { Review } from '../../models/Review.js';
import { clock, DAY } from '../../platform/clock.js';
import { conflict, notFound } from '../../platform/errors.js';
import { findPage } from '../../platform/paging.js';
import { inTransaction } from '../../platform/transaction.js';
import { requireListedEarner } from '../earners/listing.js';
import { peopleById } from '../members/people.js';
import { assertAllowedWording } from '../members/wording.js';

const REVIEWED_KINDS = ['call', 'video', 'work'];

/** A profile's rating fields, from how many reviewers gave one star, two, and so on. */
function ratingFields(ratingCounts) {
  const reviewCount = ratingCounts.reduce((sum, count) => sum + count);
  const stars = ratingCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingCounts, reviewCount, avgRating: reviewCount ? stars / reviewCount : null };
}

async function withAuthors(reviews) {
  const authors = await peopleById(reviews.map((review) => review.authorId));
  return reviews.map(({ _id, authorId, stars, text, createdAt }) => ({
    id: _id,
    author: authors.get(authorId),
    stars,
    text,
    createdAt,
  }));
}

async function findPaidSession(payerId, sessionId) {
  const paid = { _id: sessionId, payerId, kind: { $in: REVIEWED_KINDS }, state: 'settled' };
  const meter = await Meter.findOne(paid).lean();
  if (!meter) throw notFound('finished session');
  const review = await Review.findOne({ sessionId }).lean();
  const inTime = meter.endedAt >= clock.ago(REVIEW_WINDOW_DAYS * DAY);
  return { expertId: meter.payeeId, review, inTime };
}

async function moveRating(expertId, { from, to }) {
  const profile = await ExpertProfile.findById(expertId).lean();
  if (!profile) throw notFound('expert');
  const counts = profile.ratingCounts.map(
    (count, index) => count + Number(to === index + 1) - Number(from === index + 1),
  );
  await ExpertProfile.updateOne({ _id: expertId }, ratingFields(counts));
}

export async function addReview(authorId, { sessionId, stars, text }) {
  await assertAllowedWording({ text });
  const created = await inTransaction(async () => {
    const { expertId, review, inTime } = await findPaidSession(authorId, sessionId);
    if (review) throw conflict('already_reviewed', 'You have already reviewed this session.');
    if (!inTime) {
      throw conflict('review_closed', `Reviews close ${REVIEW_WINDOW_DAYS} days after a session.`);
    }
    const earlier = await Review.findOneAndUpdate(
      { authorId, expertId, latest: true },
      { latest: false },
    ).lean();
    await moveRating(expertId, { from: earlier?.stars, to: stars });
    return Review.create({ sessionId, authorId, expertId, stars, text });
  });
  return (await withAuthors([created]))[0];
}

export async function describeSessionReview(payerId, sessionId) {
  const { review, inTime } = await findPaidSession(payerId, sessionId);
  return { open: inTime && !review, stars: review?.stars ?? null };
}

export async function listReviewsOf(viewerId, expertId, paging) {
  if (viewerId !== expertId) await requireListedEarner(expertId);
  const { items, nextCursor } = await findPage(Review, { expertId, latest: true }, paging);
  return { items: await withAuthors(items), nextCursor };
}
