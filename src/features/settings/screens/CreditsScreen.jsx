import { Fragment } from 'react';
import { MenuRow, Screen, SectionLabel, Text } from '../../../components';
import { openLink } from '../../place';
import { CREDITS } from '../data/credits';

export function CreditsScreen() {
  return (
    <Screen title="Data credits">
      {CREDITS.map(({ heading, note, sources }) => (
        <Fragment key={heading}>
          <SectionLabel>{heading}</SectionLabel>
          {note && <Text tone="secondaryText">{note}</Text>}
          {sources.map(({ name, detail, url }) => (
            <MenuRow
              key={name}
              role="link"
              icon="external-link"
              title={name}
              subtitle={detail}
              onPress={() => openLink(url)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
