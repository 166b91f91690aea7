import { type ReactNode, useState } from 'react';

import { DisclosureRow } from '../../components/DisclosureRow';
import { RowGroup } from '../../components/RowGroup';
import { useStackNavigation } from '../../navigation/routes';
import { ReferenceSheet } from '../reference/ReferenceSheet';

export function HelpSettings(): ReactNode {
  const navigation = useStackNavigation();
  const [isReferenceOpen, setIsReferenceOpen] = useState(false);
  return (
    <>
      <RowGroup title="Help">
        <DisclosureRow
          icon="book-outline"
          title="Effects and shortcuts"
          subtitle="Quick reference"
          onPress={() => setIsReferenceOpen(true)}
        />
        <DisclosureRow
          icon="information-circle-outline"
          title="About Rowtone"
          subtitle="Version, privacy and licences"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {isReferenceOpen && <ReferenceSheet onClose={() => setIsReferenceOpen(false)} />}
    </>
  );
}
