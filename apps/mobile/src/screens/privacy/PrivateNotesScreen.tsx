import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import {
  CloudOffIcon,
  EyeOffIcon,
  FileUpIcon,
  FingerprintPatternIcon,
  ServerIcon,
} from '../../components/icons';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';

export function PrivateNotesScreen(): ReactElement {
  return (
    <ScrollScreen>
      <GroupedSection
        heading="A private note"
        footer="To make a note private, open it and choose Make private from its menu."
      >
        <SettingsRow
          icon={FingerprintPatternIcon}
          title="Opens only for you"
          subtitle="It asks for your face, fingerprint or passcode each time."
        />
        <SettingsRow
          icon={EyeOffIcon}
          title="Stays out of sight"
          subtitle="Cards, search, the calendar, widgets and notifications show none of it."
        />
        <SettingsRow
          icon={CloudOffIcon}
          title="Never goes to cloud AI"
          subtitle="Only on-device AI can read it, and Ask your notes leaves it out."
        />
        <SettingsRow
          icon={FileUpIcon}
          title="Exports only after an unlock"
          subtitle="Exported files are not locked."
        />
      </GroupedSection>
      <Banner
        icon={ServerIcon}
        title="Private notes still sync"
        message="When you are signed in, a private note is stored on your server like any other note, and whoever runs that server can read it."
      />
    </ScrollScreen>
  );
}
