import { useEffect, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { COLLAPSED_CARD_HEIGHT, StepCard } from './StepCard';
import { useStepListContext } from './StepListContext';

const CARD_GAP = 8;
/** The grid measures an expanded card and animates the others before the content can scroll. */
const LAYOUT_DELAY_MS = 300;

type SortableStepsProps = { scrollRef: AnimatedRef<Animated.ScrollView> };

/** The grid keeps a removed item for one render, during which it has no index. */
function GridItem({ fieldId }: { fieldId: string }): ReactNode {
  const stepIndex = useStepListContext().fields.findIndex((field) => field.id === fieldId);
  return stepIndex >= 0 && <StepCard stepIndex={stepIndex} />;
}

function renderGridItem({ item }: { item: { id: string } }): ReactNode {
  return <GridItem fieldId={item.id} />;
}

/** The step cards. It must be a direct child of the scroll view, which it scrolls to the open card. */
export function SortableSteps({ scrollRef }: SortableStepsProps): ReactNode {
  const { fields, expansion, moveStep } = useStepListContext();
  const listOffsetRef = useRef(0);

  useEffect(() => {
    if (!expansion) return undefined;
    const cardOffset = expansion.stepIndex * (COLLAPSED_CARD_HEIGHT + CARD_GAP);
    const timeoutId = setTimeout(
      () => scrollRef.current?.scrollTo({ y: listOffsetRef.current + cardOffset - CARD_GAP }),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [expansion, scrollRef]);

  function handleLayout(event: LayoutChangeEvent): void {
    listOffsetRef.current = event.nativeEvent.layout.y;
  }

  return (
    <View onLayout={handleLayout}>
      <Sortable.Grid
        data={fields}
        renderItem={renderGridItem}
        onDragEnd={({ fromIndex, toIndex }) => moveStep(fromIndex, toIndex)}
        scrollableRef={scrollRef}
        customHandle
        overDrag="vertical"
        rowGap={CARD_GAP}
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
      />
    </View>
  );
}
