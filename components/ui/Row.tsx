import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Tappable } from '@/components/common/Tappable';
import { Text, type Tone } from '@/components/common/Text';
import { swatchColor, themedStyles, useTheme } from '@/components/common/theme';
import { Paperclip, spokenAttachments } from '@/components/icons/Paperclip';
import { RADIUS, ROW_HEIGHT, SPACE } from '@/constants/sizes';
import { KeepsHeight } from './KeepsHeight';

export interface RowProps {
  title: string;
  /** Drawn in place of the plain title or detail, such as with a match marked. */
  titleContent?: ReactNode;
  detailContent?: ReactNode;
  detail?: string;
  detailTone?: Tone;
  /** How many attachments it has. */
  attached?: number;
  badge?: { text: string; tone?: Tone };
  /** An amount or a reading, at the end of the row. */
  figure?: string;
  figureTone?: Tone;
  /** Done: dimmed and struck through. */
  struck?: boolean;
  /** What its check stands at, where `struck` does not tell. The row keeps its height when that changes. */
  checkState?: string;
  /** Over, though not ticked. */
  dimmed?: boolean;
  /** A stored colour, drawn as a bar at the start. */
  color?: string;
  /** Tells a screen reader what the colour tells the eye. */
  hint?: string;
  /** Pictures inside the pressable part. */
  startIcon?: ReactNode;
  endIcon?: ReactNode;
  /** Controls of their own, before and after the pressable part. */
  check?: ReactNode;
  actions?: ReactNode;
  onPress?(): void;
}

export function Row(props: RowProps): ReactNode {
  const {
    title,
    detail,
    detailTone = 'muted',
    badge,
    figure,
    struck,
    check,
    actions,
    onPress,
  } = props;
  const styles = useStyles();
  const theme = useTheme();
  const { largeText } = theme;
  const dimmed = struck || props.dimmed;
  const figureText = figure !== undefined && <Text tone={props.figureTone}>{figure}</Text>;
  const titleText = (
    <Text
      numberOfLines={largeText ? 4 : 2}
      struck={struck}
      tone={dimmed ? 'muted' : 'text'}
      style={badge && styles.title}
    >
      {props.titleContent ?? title}
    </Text>
  );
  // Lists hold many rows, so a row has only the views that its own parts need.
  const lines = (
    <>
      {badge ? (
        <View style={styles.titleLine}>
          {titleText}
          <Badge {...badge} />
        </View>
      ) : (
        titleText
      )}
      <Paperclip count={props.attached}>
        {!!detail && (
          <Text
            style={styles.detail}
            size="secondary"
            tone={detailTone}
            numberOfLines={largeText ? 4 : 2}
          >
            {props.detailContent ?? detail}
          </Text>
        )}
      </Paperclip>
      {largeText && figureText}
    </>
  );
  const hasSides = !!(props.startIcon || figureText || props.endIcon);
  const content = hasSides ? (
    <>
      {props.startIcon}
      <View style={styles.texts}>{lines}</View>
      {!largeText && figureText}
      {props.endIcon}
    </>
  ) : (
    lines
  );
  const isWholeRow = !check && !('actions' in props) && props.color === undefined;
  const bodyStyle = [
    styles.body,
    hasSides ? styles.withSides : styles.linesOnly,
    isWholeRow ? styles.surface : styles.fill,
    !!check && styles.afterCheck,
  ];
  const label = [title, badge?.text, detail, spokenAttachments(props.attached), figure]
    .filter(Boolean)
    .join(', ');
  const body = onPress ? (
    <Tappable label={label} accessibilityHint={props.hint} onPress={onPress} style={bodyStyle}>
      {content}
    </Tappable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  if (isWholeRow) return body;
  const main = (
    <>
      {props.color !== undefined && (
        <View
          style={[
            styles.bar,
            { backgroundColor: swatchColor(theme, props.color) },
            dimmed && styles.faint,
          ]}
        />
      )}
      {check}
      {body}
    </>
  );
  const frame = [styles.surface, !largeText && styles.across];
  const parts = (
    <>
      {largeText ? <View style={styles.across}>{main}</View> : main}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </>
  );
  if (!check) return <View style={frame}>{parts}</View>;
  return (
    <KeepsHeight
      through={props.checkState ?? struck}
      subject={`${title} ${theme.textScale}`}
      style={frame}
    >
      {parts}
    </KeepsHeight>
  );
}

const useStyles = themedStyles((theme) => ({
  surface: { borderRadius: RADIUS, backgroundColor: theme.surface, overflow: 'hidden' },
  across: { flexDirection: 'row' },
  fill: { flex: 1 },
  body: {
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tight + 2,
  },
  withSides: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
  linesOnly: { justifyContent: 'center', gap: SPACE.hair },
  bar: {
    width: 3,
    marginLeft: SPACE.tight + 2,
    marginRight: -SPACE.hair,
    marginVertical: SPACE.page,
    borderRadius: 2,
  },
  faint: { opacity: 0.4 },
  afterCheck: { paddingLeft: 0 },
  texts: { flex: 1, gap: SPACE.hair },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.small,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  detail: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    paddingRight: SPACE.small,
    paddingVertical: SPACE.tight,
  },
}));
