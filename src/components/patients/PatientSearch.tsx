import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {PatientRead} from '../../api/generated/api.schemas';
import {MAX_SHORT_TEXT_LENGTH} from '../../api/limits';
import AppText from '../AppText';
import ListSkeleton from '../feedback/ListSkeleton';
import QueryView from '../feedback/QueryView';
import Input from '../form/Input';
import IconTile from '../IconTile';
import Column from '../layout/Column';
import ListRow from '../ListRow';
import SheetRows from '../sheets/SheetRows';
import PatientRow from './PatientRow';
import {usePatientSearch} from './usePatientSearch';

interface Props {
  onSelect(patient: PatientRead): void;
  onRegister?(searchText: string): void;
}

/** The content of PatientPickerSheet. */
const PatientSearch: FC<Props> = ({onSelect, onRegister}) => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const query = usePatientSearch(searchText);
  const firstPage = query.data?.pages[0];

  return (
    // At full height, the sheet doesn't move as the number of results changes.
    <Column gap="lg" style={{minHeight: height}}>
      <Input
        role="searchbox"
        label={t('patients.search')}
        icon="magnify"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Column gap="sm">
        {onRegister && (
          <SheetRows>
            <ListRow
              leading={<IconTile icon="account-plus-outline" />}
              title={t('patients.new')}
              onPress={() => onRegister(searchText)}
            />
          </SheetRows>
        )}
        <QueryView
          query={{data: firstPage, error: query.error, refetch: query.refetch}}
          skeleton={<ListSkeleton rowCount={4} />}
          isInline>
          {({items, nextCursor}) => (
            <>
              <SheetRows>
                {items.map(patient => (
                  <PatientRow
                    key={patient.id}
                    patient={patient}
                    onPress={() => onSelect(patient)}
                  />
                ))}
              </SheetRows>
              {(items.length === 0 || nextCursor !== null) && (
                <AppText color="secondaryText" isCentered>
                  {t(
                    nextCursor
                      ? 'patients.moreMatches'
                      : 'patients.empty.search.title',
                  )}
                </AppText>
              )}
            </>
          )}
        </QueryView>
      </Column>
    </Column>
  );
};

export default PatientSearch;
