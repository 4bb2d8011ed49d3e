/** Android and browsers ask what to share by themselves. */
export const BroadcastPicker = () => null;
