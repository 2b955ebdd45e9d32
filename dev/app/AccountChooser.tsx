import { useState, type ReactNode } from 'react';
import { Button } from '../../src/components/Button';
import { MenuGroup, MenuRow } from '../../src/components/MenuRow';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';
import { SAMPLE_PEOPLE } from '../sample/samplePeople';

export interface ChooserRequest {
  onChoose: (email: string | null) => void;
}

/** Takes the place of Google's and Microsoft's account pickers. */
export function AccountChooser({ onChoose }: ChooserRequest): ReactNode {
  const [email, setEmail] = useState('');
  return (
    <Sheet title="Choose a sample person" onClose={() => onChoose(null)}>
      <MenuGroup>
        {SAMPLE_PEOPLE.map(({ account, description }) => (
          <MenuRow
            key={account.email}
            icon="person"
            title={account.display_name}
            caption={description}
            onPress={() => onChoose(account.email)}
          />
        ))}
      </MenuGroup>
      <TextField
        label="Or any other email"
        inputMode="email"
        autoCapitalize="none"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => onChoose(email)}
      />
      <Button label="Use this email" disabled={email === ''} onPress={() => onChoose(email)} />
    </Sheet>
  );
}
