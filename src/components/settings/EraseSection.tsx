import { useState, type ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { eraseAllData } from '../../stores/data/eraseAllData';
import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function EraseSection(): ReactNode {
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const erasure = useAction(() => eraseAllData(stores).finally(() => setIsConfirming(false)), {
    errorMessage: "Couldn't erase everything. Try again.",
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          accent="red"
          title="Erase all data"
          description="Start again with an empty app"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {(isConfirming || erasure.isPending) && (
        <Dialog
          icon="trash-outline"
          accent="red"
          title="Erase all data?"
          message="Your races, workout history, own workouts, reports, exported files and settings will be deleted from this phone. Only a backup saved somewhere else can bring them back."
          action={{
            label: 'Erase everything',
            variant: 'destructive',
            isBusy: erasure.isPending,
            onPress: erasure.runAction,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
