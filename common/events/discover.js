export const DISCOVER_EVENTS = {
  /**
   * App to server: `{ ids }`, the experts on screen (at most MAX_WATCHED_EXPERTS). It replaces the
   * socket's last list and is sent again after a reconnection. Answered with `{ experts }`, each as
   * in `expertChanged`.
   */
  watch: 'experts.watch',
  /**
   * Server to the sockets that watch that expert, not stored:
   * `{ id, status, rateCents, nextBookableAt }`. One who has left Discover reads as offline, with
   * a `rateCents` of null.
   */
  expertChanged: 'expert.changed',
  /** Server to a member who asked to be told, stored, once: `{ expertId, displayName }`. */
  expertAvailable: 'expert.available',
};
