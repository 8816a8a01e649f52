import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { useBook } from '@/services/library/books';
import { navigation, type StackParamList } from '@/services/navigation';

import { SendPanel } from '../components/SendPanel';
import { ShareOptions } from '../components/ShareOptions';

export function SendScreen() {
  const { t } = useTranslation();
  const book = useBook(useRoute<RouteProp<StackParamList, 'SendBook'>>().params.bookId);
  const [codeCount, setCodeCount] = useState(0);
  const showNewCode = () => setCodeCount(codeCount + 1);
  return (
    <Screen>
      <HeaderCard title={t('nearby.share')} onBack={navigation.goBack} />
      {book && codeCount === 0 && <ShareOptions book={book} onShowCode={showNewCode} />}
      {book && codeCount > 0 && <SendPanel key={codeCount} book={book} onRenew={showNewCode} />}
    </Screen>
  );
}
