import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasSets, type RepeatBlock, type StepBlock } from '../../../domain/workout/repeats';
import { useTheme } from '../../../hooks/useTheme';
import { RADII } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { StepRow } from './StepRow';

/** `depth` counts the enclosing repeats. */
type StepBlocksProps = { blocks: StepBlock[]; depth?: number };

export function StepBlocks({ blocks, depth = 0 }: StepBlocksProps): ReactNode {
  return blocks.map((block) =>
    block.kind === 'step' ? (
      <StepRow key={block.step.order} step={block.step} />
    ) : (
      <RepeatGroup key={block.startIndex} repeat={block} depth={depth} />
    ),
  );
}

function RepeatGroup({ repeat, depth }: { repeat: RepeatBlock; depth: number }): ReactNode {
  const { colors } = useTheme();
  const { blocks, repetitionCount, omitsLastRest } = repeat;
  return (
    <View style={[styles.group, { backgroundColor: depth % 2 === 0 ? colors.muted : colors.card }]}>
      <Row gap={6} justify="space-between" isWrapping>
        <Badge
          icon="repeat"
          label={hasSets(repeat) ? `${repetitionCount} sets` : `Repeat ${repetitionCount} times`}
        />
        {omitsLastRest && (
          <AppText variant="caption" tone="onMuted">
            No final rest
          </AppText>
        )}
      </Row>
      <StepBlocks blocks={blocks} depth={depth + 1} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 10, padding: 10, borderRadius: RADII.control } });
