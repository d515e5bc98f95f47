import {HeaderShownContext} from '@react-navigation/elements';
import {useContext, type ReactNode, type Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePagePadding} from './usePagePadding';

type Props = ScrollViewProps & {hasAddButton?: boolean; ref?: Ref<ScrollView>};

/** A screen's scrolling content, clear of the status bar and the home bar. */
export function Page({
  hasAddButton,
  contentContainerStyle,
  ...scrollProps
}: Props): ReactNode {
  const padding = usePagePadding({hasAddButton});
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={!hasHeader && {marginTop: insets.top}}
      contentContainerStyle={[padding, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
