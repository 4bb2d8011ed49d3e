/** Why a calendar could not be fetched or read. The message is fit to show. */
export class CalendarProblem extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export const unreadable = (reason) =>
  new CalendarProblem('calendar_unreadable', `This calendar cannot be read: ${reason}.`);

export const tooComplex = () =>
  new CalendarProblem(
    'calendar_too_complex',
    'This calendar has too many events or repeats to read. Try one with fewer.',
  );
