import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a record's screen once the record has been deleted. */
export function useLeaveWhenGone(record: object | undefined): void {
  const navigation = useNavigation();
  const gone = useIsFocused() && record === undefined;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
}
