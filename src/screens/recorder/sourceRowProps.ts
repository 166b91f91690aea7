import type { IconName } from '../../components/Icon';
import type { ListRowProps } from '../../components/ListRow';
import { describeSource } from '../../store/recorder/recorderMessages';
import type { ExternalSource } from '../../store/recorder/RecorderState';

const ICON_BY_KIND: Record<ExternalSource['kind'], IconName> = {
  audioUnit: 'extension-puzzle-outline',
  interAppAudio: 'swap-horizontal-outline',
  playbackCapture: 'apps-outline',
  link: 'link-outline',
};

export function getSourceRowProps(
  source: ExternalSource,
): Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  return { icon: ICON_BY_KIND[source.kind], title: source.name, subtitle: describeSource(source) };
}
