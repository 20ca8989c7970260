import { View } from 'react-native';
import { arrowsMoveChoice, tabbable } from '../platform/keyboard';
import { ChoiceWords } from './Checkbox';
import { Field, type FieldProps } from './Field';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

/** More segments than this go in two columns, as rows of their own widths look ragged. */
const MOST_IN_A_ROW = 5;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
  disabled?: boolean;
  /** What a screen reader says, where the label is as short as "3". */
  'aria-label'?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Side by side, for a few short labels. Otherwise each option is a card. */
  segmented?: boolean;
  hideLabel?: boolean;
}

/** One of several. */
export function Choice<Value extends string | number | boolean>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange, segmented } = props;
  const styles = useStyles();
  const tabStop =
    options.find((option) => option.value === value) ?? options.find((option) => !option.disabled);

  return (
    <Field label={props.hideLabel ? undefined : label} hint={props.hint} error={props.error}>
      {(describedBy) => (
        <View
          {...arrowsMoveChoice}
          role="radiogroup"
          aria-label={label}
          aria-describedby={describedBy}
          style={segmented ? styles.segments : styles.cards}
        >
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Tappable
                key={String(option.value)}
                role="radio"
                aria-checked={chosen}
                aria-label={option['aria-label']}
                {...tabbable(option === tabStop)}
                disabled={option.disabled}
                onPress={() => onChange(option.value)}
                style={[
                  styles.option,
                  segmented ? styles.segment : styles.card,
                  segmented && options.length > MOST_IN_A_ROW && styles.half,
                  chosen && (segmented ? styles.chosenSegment : styles.chosenCard),
                ]}
              >
                {segmented ? (
                  <Segment option={option} chosen={chosen} />
                ) : (
                  <>
                    <View style={[styles.radio, chosen && styles.chosenRadio]} />
                    <ChoiceWords {...option} />
                    {option.icon && <Icon as={option.icon} size={24} color="accent" />}
                  </>
                )}
              </Tappable>
            );
          })}
        </View>
      )}
    </Field>
  );
}

function Segment({ option, chosen }: { option: Option<unknown>; chosen: boolean }) {
  const ink = chosen ? 'onAccent' : 'ink';
  return (
    <>
      {option.icon && <Icon as={option.icon} size={18} color={ink} />}
      <Text variant={chosen ? 'strong' : 'body'} color={ink} center style={{ flexShrink: 1 }}>
        {option.label}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cards: { gap: space.sm },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  card: { minHeight: 56, gap: space.md, padding: space.md, borderColor: colors.line },
  chosenCard: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderColor: colors.lineStrong,
  },
  half: { minWidth: '48%' },
  chosenSegment: { borderColor: colors.accent, backgroundColor: colors.accent },
  radio: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.lineStrong,
  },
  chosenRadio: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.surface },
}));
