import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useWording';

export default function NotFound(): ReactElement {
  const t = useT();
  return (
    <ScrollScreen title={t('common.pageMissing')}>
      <Button label={t('common.home')} onPress={() => router.replace('/')} />
    </ScrollScreen>
  );
}
