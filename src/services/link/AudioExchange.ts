import type { PcmAudio } from '../../core/common/PcmAudio';
import {
  type Announcement,
  type AudioMessage,
  type AudioMessageBody,
  encodeAudioMessage,
} from '../../core/link/audioProtocol';
import { ExpiringMap } from '../../core/link/ExpiringMap';
import { getExpiryTimeMs } from '../../core/link/framing';
import { Interval } from '../../core/link/Interval';
import type { LinkId } from '../../core/link/LinkId';
import { ReorderBuffer } from '../../core/link/ReorderBuffer';
import type { Unsubscribe } from '../Unsubscribe';
import { AudioPublisher } from './AudioPublisher';
import type { Route } from './GatewaySet';
import type { LinkAudioChannel } from './LinkSession';
import type { PeerContext } from './PeerContext';

const ANNOUNCEMENT_INTERVAL_MS = 250;
const REQUEST_INTERVAL_MS = 1000;
const MAX_CHANNEL_COUNT = 256;
const MAX_NAME_LENGTH = 256;

type AudioPeer = Readonly<{ nodeId: LinkId; route: Route }>;

type Subscription = Readonly<{
  channelId: LinkId;
  reorderBuffer: ReorderBuffer;
  listener: (audio: PcmAudio) => void;
}>;

/** Link Audio: announces this app's channel, lists the peers' channels and receives them. */
export class AudioExchange {
  readonly publisher: AudioPublisher;
  /** Keeps its identity until its content changes. */
  channels: readonly LinkAudioChannel[] = [];

  private readonly offers = new ExpiringMap<AudioPeer & { channel: LinkAudioChannel }>(
    MAX_CHANNEL_COUNT,
  );
  private subscriptions: readonly Subscription[] = [];
  private readonly announcementInterval = new Interval(ANNOUNCEMENT_INTERVAL_MS);
  private readonly requestInterval = new Interval(REQUEST_INTERVAL_MS);
  private readonly context: PeerContext;

  constructor(context: PeerContext) {
    this.context = context;
    this.publisher = new AudioPublisher(context);
  }

  receiveAudio(channelId: LinkId, listener: Subscription['listener']): Unsubscribe {
    const subscription = { channelId, reorderBuffer: new ReorderBuffer(), listener };
    this.subscriptions = [...this.subscriptions, subscription];
    this.sendRequest('channelRequest', channelId);
    return () => {
      this.subscriptions = this.subscriptions.filter((other) => other !== subscription);
      if (this.getSubscriptions(channelId).length === 0) this.sendRequest('stopRequest', channelId);
    };
  }

  close(): void {
    for (const { channelId } of this.subscriptions) this.sendRequest('stopRequest', channelId);
    this.sendToAllPeers({ type: 'channelByes', channelIds: [this.publisher.channel.id] });
  }

  handleTick(timeMs: number): void {
    if (this.announcementInterval.checkElapsed(timeMs)) {
      this.publisher.subscribers.deleteExpired(timeMs);
      this.updateChannels(timeMs);
      this.sendAnnouncement(timeMs);
    }
    if (this.requestInterval.checkElapsed(timeMs)) {
      for (const { channelId } of this.subscriptions) this.sendRequest('channelRequest', channelId);
    }
    for (const { reorderBuffer, listener } of this.subscriptions) {
      const audio = reorderBuffer.takeAudio();
      if (audio) listener(audio);
    }
  }

  handleMessage(message: AudioMessage, source: Route, receiveTimeMs: number): void {
    const sender = this.getAudioPeers().find(
      ({ nodeId, route }) =>
        nodeId === message.nodeId && route.remote.address === source.remote.address,
    );
    if (!sender) return;
    const { channel, subscribers } = this.publisher;
    switch (message.type) {
      case 'announcement':
        this.handleAnnouncement(message.announcement, sender, receiveTimeMs);
        break;
      case 'channelByes':
        for (const channelId of message.channelIds) this.offers.deleteValue(channelId);
        break;
      case 'channelRequest':
        if (message.channelId !== channel.id) break;
        subscribers.setValue(sender.nodeId, sender.route, getExpiryTimeMs(receiveTimeMs));
        break;
      case 'stopRequest':
        if (message.channelId === channel.id) subscribers.deleteValue(sender.nodeId);
        break;
      case 'audioBuffer':
        for (const { reorderBuffer } of this.getSubscriptions(message.buffer.channelId)) {
          reorderBuffer.addBuffer(message.buffer);
        }
    }
  }

  private handleAnnouncement(announcement: Announcement, sender: AudioPeer, timeMs: number): void {
    const { channels, hostTimeUs } = announcement;
    const peerName = announcement.peerName.slice(0, MAX_NAME_LENGTH);
    for (const { id, name } of channels) {
      const channel = { id, name: name.slice(0, MAX_NAME_LENGTH), peerName };
      this.offers.setValue(id, { ...sender, channel }, getExpiryTimeMs(timeMs));
    }
    if (hostTimeUs !== undefined) this.sendMessage({ type: 'audioPong', hostTimeUs }, sender.route);
  }

  private updateChannels(timeMs: number): void {
    const nodeIds = new Set(this.getAudioPeers().map((peer) => peer.nodeId));
    this.offers.deleteExpired(timeMs);
    this.offers.deleteMatching((offer) => !nodeIds.has(offer.nodeId));
    const channels = this.offers.getValues().map((offer) => offer.channel);
    if (JSON.stringify(channels) !== JSON.stringify(this.channels)) this.channels = channels;
  }

  /** The members of this session that have Link Audio enabled, once per interface. */
  private getAudioPeers(): AudioPeer[] {
    const { node, peers } = this.context;
    return peers
      .getMembers(node.sessionId)
      .flatMap(({ nodeId, audioRoute }) => (audioRoute ? [{ nodeId, route: audioRoute }] : []));
  }

  private getSubscriptions(channelId: LinkId): Subscription[] {
    return this.subscriptions.filter((subscription) => subscription.channelId === channelId);
  }

  private sendAnnouncement(timeMs: number): void {
    const announcement = {
      sessionId: this.context.node.sessionId,
      peerName: this.context.host.peerName,
      channels: [this.publisher.channel],
      hostTimeUs: Math.round(timeMs * 1000),
    };
    this.sendToAllPeers({ type: 'announcement', announcement });
  }

  private sendRequest(type: 'channelRequest' | 'stopRequest', channelId: LinkId): void {
    const offer = this.offers.getValue(channelId);
    if (offer) this.sendMessage({ type, channelId }, offer.route);
  }

  private sendToAllPeers(body: AudioMessageBody): void {
    for (const { route } of this.getAudioPeers()) this.sendMessage(body, route);
  }

  private sendMessage(body: AudioMessageBody, route: Route): void {
    const { node, gateways } = this.context;
    gateways.sendUnicast(encodeAudioMessage({ ...body, nodeId: node.nodeId }), route);
  }
}
