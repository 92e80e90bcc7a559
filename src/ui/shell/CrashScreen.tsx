import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { crashText } from '@/i18n/crash';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { useTheme } from '@/ui/theme/useTheme';

interface CrashScreenProps {
  isRepeated: boolean;
  onRestart: () => void;
}

/** Uses neither the services nor the router, because either may be what failed. */
export function CrashScreen({ isRepeated, onRestart }: CrashScreenProps) {
  const { colors } = useTheme();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <SafeAreaView style={{ flex: 1 }}>
        <ScrollContent>
          <Column grow justify="center">
            <MessageView
              icon={TriangleAlert}
              tone="warning"
              title={crashText.title}
              message={crashText.message}
            >
              {isRepeated && (
                <Typography color="textSecondary">{crashText.repeatedHint}</Typography>
              )}
            </MessageView>
          </Column>
          <Button label={crashText.restart} onPress={onRestart} />
        </ScrollContent>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
