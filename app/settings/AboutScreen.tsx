import { type ReactNode, useEffect, useState } from 'react';
import config from '@/app.json';
import type { RouteProps } from '@/app/navigation/routes';
import {
  Camera,
  CloudOff,
  EyeOff,
  FileText,
  Scale,
  Share,
  Smartphone,
} from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Statement } from '@/components/ui/Statement';
import { readErrorLog } from '@/stores/errors/errorLog';
import { logError, shareErrorLog } from '@/stores/errors/report';
import { SettingsLink } from './SettingsLink';

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactNode {
  const [hasErrors, setHasErrors] = useState(false);
  useEffect(() => {
    readErrorLog().then(
      (entries) => setHasErrors(entries.length > 0),
      (error) => logError('loading', error),
    );
  }, []);
  return (
    <Screen eyebrow={`Version ${config.expo.version}`} title="About Daykeep" dock={<BackButton />}>
      <ScrollArea>
        <SectionTitle title="The privacy promise" />
        <Statement
          icon={Smartphone}
          title="Everything stays on this phone"
          text="There is no account and no server. Daykeep never connects to the internet."
        />
        <Statement
          icon={EyeOff}
          title="Nobody is watching"
          text="There are no adverts, analytics or crash reports, and no access to your location, contacts or microphone."
        />
        <Statement
          icon={Camera}
          title="Only the photos that you hand over"
          text="The camera opens only when you take a photo, which is not put in your gallery. Daykeep cannot look through your photos."
        />
        <Statement
          icon={Share}
          title="Only you send anything out"
          text="Records leave only when you back up, export, print or share them, and go only where you choose."
        />
        <Statement
          icon={CloudOff}
          title="No copy in the cloud"
          text="Daykeep keeps out of iCloud and Google backups. If this phone is lost, your own backup file is the only way back."
        />
        <SectionTitle title="Made with" />
        <SettingsLink
          icon={Scale}
          title="Licences"
          detail="Open-source code and the Oxanium typeface"
          onPress={() => navigation.navigate('Licences')}
        />
        {hasErrors && (
          <>
            <SectionTitle title="If something went wrong" />
            <SettingsLink
              icon={FileText}
              title="Share the error log"
              detail="It holds none of your text or file names"
              onPress={shareErrorLog}
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
