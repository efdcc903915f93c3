import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useStores';
import { Disclaimer } from '../Disclaimer';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function AboutSection(): ReactNode {
  const { device } = useServices();
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <ListGroup>
        <ListRow icon="water-outline" title="Splitwater" value={`Version ${device.appVersion}`} />
      </ListGroup>
      <Disclaimer />
    </>
  );
}
