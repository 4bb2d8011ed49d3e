import { create } from 'zustand';

export const useTabBadges = create(() => ({}));

/** Shows a count on a tab, such as `setTabBadge('chats', 2)`. Zero removes it. */
export const setTabBadge = (tab, count) => useTabBadges.setState({ [tab]: count });
