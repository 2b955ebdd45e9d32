import type { Account } from '../../../../domain/accounts/account';
import type { PickerOption } from '../../../components/form/PickerField';

export function toAccountOption({ id, display_name, email }: Account): PickerOption {
  return { id, title: display_name, caption: email };
}
