import { fireEvent, screen } from '@testing-library/react-native';
import { accountsCollection } from '../../domain/accounts/account';
import { createSchool, db, pressButton, renderApp } from './support/renderApp';

test('a district administrator adds a response team member from a phone', async () => {
  const { district, school } = await createSchool();
  await renderApp().signIn(await district.addAccount(null, { role: 'district_admin' }));
  fireEvent.press(screen.getByRole('tab', { name: 'District' }));
  await screen.findByText('6 of 6 actions on');
  await pressButton(/^Accounts/);
  await pressButton('Add account');

  fireEvent.changeText(screen.getByLabelText('Email'), ' Nora@School.example');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Nora Quist');
  fireEvent(screen.getByLabelText('Answers Assistance calls'), 'valueChange', true);
  await pressButton('Save');

  await screen.findByText('nora@school.example can now sign in.');
  expect(
    await db.find(accountsCollection, { school_id: school.id, is_responder: true }),
  ).toMatchObject([{ display_name: 'Nora Quist' }]);
});
