/** What distinguishes the chat of a community from that of a support thread. */
export type ChannelOptions = {
  /** The id of a community or a support request. Must not change while the chat is mounted. */
  channelId: string;
  /** Set only for a support thread, whose messages have no author: the name of the other side. */
  peerName?: string;
  /** Whether the user may delete other people's messages. */
  canModerate?: boolean;
  /** Handles "Block" in a support thread. */
  onBlockPeer?: () => void;
};
