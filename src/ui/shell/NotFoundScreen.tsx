import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { commonText } from '@/i18n/common';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <ScrollContent>
        <MessageView
          icon={Compass}
          title={commonText.notFoundTitle}
          message={commonText.notFoundMessage}
        >
          <Button label={commonText.goHome} onPress={() => router.replace('/')} />
        </MessageView>
      </ScrollContent>
    </Screen>
  );
}
