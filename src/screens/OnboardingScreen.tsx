import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RestoreButton } from '../components/data/RestoreButton';
import { Disclaimer } from '../components/Disclaimer';
import { AccessResult } from '../components/onboarding/AccessResult';
import { BoatFields } from '../components/onboarding/BoatFields';
import { OnboardingPage } from '../components/onboarding/OnboardingPage';
import { PageDots } from '../components/onboarding/PageDots';
import { PAGE_NAMES, PAGES } from '../components/onboarding/pages';
import { Button, type ButtonProps } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { useAction } from '../hooks/useAction';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { useStores } from '../hooks/useStores';
import type { RootScreenProps } from '../navigation/routes';
import { LARGE_CONTROL_SIZE } from '../theme/layout';

/** Each page is a route, so that the system's back action returns to the previous page. */
export function OnboardingScreen({ navigation, route }: RootScreenProps<'Onboarding'>): ReactNode {
  const { gps, profile } = useStores();
  const { isShort } = useCompactLayout();
  const pageIndex = route.params?.pageIndex ?? 0;
  const pageName = PAGE_NAMES[pageIndex] ?? 'welcome';
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);
  const accessRequest = useAction(async () => {
    if ((await gps.requestAccess('foreground')) === 'whileUsing')
      await gps.requestAccess('background');
    setHasRequestedAccess(true);
  });

  function openPage(index: number): void {
    navigation.push('Onboarding', { pageIndex: index });
  }

  function getMainAction(): ButtonProps {
    if (pageName !== 'location') {
      return {
        label: 'Continue',
        onPress: () => openPage(pageIndex + 1),
      };
    }
    if (hasRequestedAccess) return { label: 'Get started', onPress: profile.completeOnboarding };
    return {
      label: 'Set up location',
      icon: 'location',
      isBusy: accessRequest.isPending,
      onPress: accessRequest.runAction,
    };
  }

  // On a short screen, the disclaimer precedes the bullets so that it is visible without scrolling.
  const disclaimer = pageName === 'welcome' && <Disclaimer />;

  return (
    <Screen
      header={<PageDots pageName={pageName} />}
      footer={
        <>
          {pageName === 'welcome' && (
            <RestoreButton onRestored={() => openPage(PAGE_NAMES.indexOf('location'))} />
          )}
          <Row>
            {pageIndex > 0 && (
              <IconButton
                icon="chevron-back"
                accessibilityLabel="Back"
                size={LARGE_CONTROL_SIZE}
                onPress={navigation.goBack}
              />
            )}
            <Button {...getMainAction()} style={styles.mainAction} />
          </Row>
        </>
      }
    >
      <OnboardingPage page={PAGES[pageName]}>
        {isShort && disclaimer}
        {pageName === 'boat' && <BoatFields />}
        {hasRequestedAccess && <AccessResult />}
      </OnboardingPage>
      {!isShort && disclaimer}
    </Screen>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
