/** A button by its whole name, or by a pattern. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });
