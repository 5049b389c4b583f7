import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { PageTitle } from './page-title';
import { Slab } from './slab';
import { Heading } from './text';

function goBackOr(href: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(href);
}

/** A screen opened by its address has nothing behind it, so its way back is home. */
export function goBack(): void {
  goBackOr('/');
}

/** The grey ground of every screen, which keeps its content above the keyboard. */
export function Page({ title, style, children }: ViewProps & { title: string }): ReactNode {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[useStyles().page, style]}>
      <PageTitle title={title} />
      {children}
    </KeyboardAvoidingView>
  );
}

interface Props {
  title: string;
  /** A screen that lies over the tabs has a way back. It may name a better last resort than home. */
  back?: boolean | Href;
  /** Stands at the end of the title's row. */
  action?: ReactNode;
  /** More of the header slab, under the title. */
  header?: ReactNode;
  /** The `fulfilledTimeStamp` of the screen's data, for the offline banner. */
  updatedAt?: number;
  children: ReactNode;
}

export function Screen({ title, back, action, header, updatedAt, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACE.m;
  return (
    <Page title={title}>
      <Slab style={[styles.header, { paddingTop }]}>
        <Row style={styles.titleRow}>
          {back && (
            <IconButton
              label="Back"
              icon="chevron-back"
              onPress={() => goBackOr(back === true ? '/' : back)}
              style={styles.back}
            />
          )}
          <Column fill>
            <Heading
              level={1}
              variant={back ? 'heading' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Heading>
          </Column>
          {action}
        </Row>
        {header}
        {updatedAt !== undefined && <OfflineBanner updatedAt={updatedAt} />}
      </Slab>
      {children}
    </Page>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    gap: SPACE.s,
    marginBottom: SPACE.s,
    paddingBottom: SPACE.m,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  titleRow: { minHeight: TARGET },
  back: { marginLeft: -SPACE.m, marginRight: -SPACE.s },
}));
