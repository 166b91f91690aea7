import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export type Option<Value> = { value: Value; label: string; description?: string; icon?: IconName };

export type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isChecked}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isSelected={isChecked}
            trailing={
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isChecked ? 'accent' : 'placeholder'}
              />
            }
            style={styles.row}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54 } });
