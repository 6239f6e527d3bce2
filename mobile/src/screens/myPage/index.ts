import type { ScreenGroup } from '../../navigation/routes';
import { BranchPickerScreen } from '../family/BranchPickerScreen';
import { LegalScreen } from '../signUp/LegalScreen';
import { ChildFormScreen } from './ChildFormScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditAccountScreen } from './EditAccountScreen';

export const myPageScreens: ScreenGroup = {
  BranchPicker: BranchPickerScreen,
  EditAccount: EditAccountScreen,
  ChildForm: ChildFormScreen,
  DeleteAccount: DeleteAccountScreen,
  Legal: LegalScreen,
};
