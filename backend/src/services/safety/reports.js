import { Report } from '../../models/Report.js';
import { clock, DAY } from '../../platform/clock.js';
import { tooManyRequests } from '../../platform/errors.js';
import { assertOtherMember } from './blocks.js';

const REPORTS_A_DAY = 20;

export async function fileReport(reporterId, report) {
  await assertOtherMember(reporterId, report.memberId);
  const oldestCounted = await Report.findOne({ reporterId, createdAt: { $gt: clock.ago(DAY) } })
    .sort({ createdAt: -1 })
    .skip(REPORTS_A_DAY - 1)
    .lean();
  if (oldestCounted) throw tooManyRequests(oldestCounted.createdAt - clock.ago(DAY));
  return { id: (await Report.create({ reporterId, ...report }))._id };
}
