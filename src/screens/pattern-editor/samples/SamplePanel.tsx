import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { HorizontalStack, Spacer } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { useActions } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme/tokens';
import { SampleChoices } from './SampleChoices';
import { useRecordNewSample } from './useRecordNewSample';

export const SamplePanel = memo(function SamplePanel(): ReactNode {
  const { auditionSample } = useActions('editor');
  const recordNewSample = useRecordNewSample();

  return (
    <Card style={styles.panel}>
      <HorizontalStack style={styles.header}>
        <AppText role="heading" variant="overline" color="textMuted" isCompact>
          Samples
        </AppText>
        <Spacer />
        <IconButton
          icon="mic-outline"
          label="Record a sample"
          variant="plain"
          onPress={recordNewSample}
        />
      </HorizontalStack>
      <Divider />
      <SampleChoices onSelect={auditionSample} />
    </Card>
  );
});

const styles = StyleSheet.create({
  panel: { width: 212 },
  header: { height: 47, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
