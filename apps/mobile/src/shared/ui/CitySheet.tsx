import { findCities } from '@qaris/market';
import { size, space } from '@qaris/tokens';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { nameOf, useT } from '../i18n';
import { styleHook } from '../theme';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchBox } from './TextField';
import { Touchable } from './Touchable';

interface Props {
  /** A city's id, or an empty string for none. */
  value: string;
  /** Offers "no city" as the first choice, under this name. */
  noneLabel?: string;
  onChange: (cityId: string) => void;
  onClose: () => void;
}

export function CitySheet({ value, noneLabel, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const options = [
    ...(noneLabel && !typed ? [{ id: '', name: noneLabel, region: '' }] : []),
    ...findCities(typed).map((city) => ({
      id: city.id,
      name: nameOf(city),
      region: nameOf(city.region),
    })),
  ];

  return (
    <Sheet title={t('city.choose')} onClose={onClose} isTall>
      <View style={styles.search}>
        <SearchBox
          label={t('city.search')}
          placeholder={t('city.search')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <FlatList
        data={options}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon="location-outline" title={t('city.noneFound')} />}
        renderItem={({ item: { id, name, region } }) => (
          <Touchable
            aria-label={name}
            style={styles.row}
            onPress={() => {
              onClose();
              onChange(id);
            }}
          >
            <Text weight={id === value ? 'bold' : 'regular'} style={styles.name}>
              {name}
            </Text>
            {id === value ? (
              <Icon name="checkmark" ink="brand" />
            ) : (
              <Text size="caption" ink="textFaint">
                {region}
              </Text>
            )}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const useStyles = styleHook((colors) => ({
  search: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: size.button },
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  name: { flex: 1 },
}));
