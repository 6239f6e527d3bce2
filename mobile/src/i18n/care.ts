import { strings } from '.';

export const careText = strings('care', {
  note: ['Care note', '돌봄 메모'],
  notes: ['Care notes', '돌봄 메모'],
  noteOf: ['Care note for {{name}}', '돌봄 메모: {{name}}'],
  menuHint: ['Allergies, and who may collect', '알레르기, 데리러 오는 분'],
  readers: [
    "Coaches and the shuttle's attendant see this, even with no signal.",
    '코치와 차량 동승 선생님이 확인하는 내용입니다.',
  ],

  healthNote: ['Health note', '건강 주의'],
  allergies: ['Allergies', '알레르기'],
  allergiesHint: [
    'What to avoid, and what to do about a reaction.',
    '피해야 할 것과 증상이 생겼을 때의 대처법을 적어 주세요.',
  ],
  conditions: ['Conditions and medicine', '질환과 복용 약'],
  conditionsHint: [
    'For example: asthma, inhaler in the bag.',
    '예: 천식, 가방에 흡입기 있음',
  ],
  consent: [
    "I agree that these health details are kept, and shown to my child's guardians and the branch's staff",
    '건강 정보(민감정보)를 보관하고 보호자와 지점 직원이 열람하는 데 동의합니다',
  ],
  deskConsent: [
    "A guardian has agreed in writing that these health details are kept and shown to the branch's staff",
    '건강 정보(민감정보)의 보관과 직원 열람에 대해 보호자의 서면 동의를 받았습니다',
  ],
  consentHint: [
    'They serve only to keep the child safe. Empty both fields to erase them and withdraw this consent.',
    '아이의 안전을 위해서만 쓰입니다. 두 항목을 비우고 저장하면 파기되며 동의도 철회됩니다.',
  ],
  goingHome: ['Going home', '귀가 방법'],
  mustBeMet: ['Must be met', '보호자 인계'],
  mustBeMetHint: ['Is handed to an adult.', '어른에게 직접 인계합니다.'],
  mayWalk: ['May walk alone', '혼자 귀가'],
  mayWalkHint: [
    'Can leave the gym or the van alone.',
    '체육관이나 차량에서 혼자 귀가해도 됩니다.',
  ],
  collectors: ['Who may collect', '데려갈 수 있는 분'],
  collectorsHint: [
    'Name everyone who may, parents too.',
    '부모님을 포함해 데려갈 수 있는 분을 모두 적어 주세요.',
  ],
  mayCollect: ['{{relation}} · may collect', '{{relation}} · 인계 가능'],
  person: ['Person {{number}}', '인계자 {{number}}'],
  name: ['Name', '이름'],
  relation: ['Relation', '관계'],
  relationExample: ['Like aunt', '예: 할머니'],
  phone: ['Phone (optional)', '연락처 (선택)'],
  addPerson: ['Add a person', '인계자 추가'],
  removePerson: ['Remove person {{number}}', '인계자 {{number}} 삭제'],

  checkHint: [
    'A guardian has left the family. Check who may collect, below, and save.',
    '가족에서 해제된 보호자가 있습니다. 아래 데려갈 수 있는 분을 확인한 뒤 저장해 주세요.',
  ],
  unchecked: [
    'A guardian has left the family since this list was saved. Call before handing the child over.',
    '명단 작성 후 해제된 보호자가 있습니다. 인계 전에 보호자에게 전화로 확인해 주세요.',
  ],
  contestedTitle: ['This note has just changed', '방금 메모가 변경되었습니다'],
  contested: [
    'Someone else saved it as below while you were editing. Make your change again on theirs, or replace all of it with yours.',
    '수정하는 동안 다른 분이 아래와 같이 저장했습니다. 이 내용에서 다시 수정하거나, 전체를 내 내용으로 바꿀 수 있습니다.',
  ],
  adopt: ['Start from theirs', '이 내용에서 다시 수정'],
  replace: ['Replace it with mine', '내 내용으로 바꾸기'],
  notLoaded: [
    'The care note could not be loaded. Call the family if in doubt.',
    '돌봄 메모를 불러오지 못했습니다. 필요하면 보호자에게 전화해 주세요.',
  ],
  none: ['The family has left no care note.', '등록된 돌봄 메모가 없습니다.'],
  saved: [
    "{{name}}'s care note is saved",
    '{{name}} 학생의 돌봄 메모를 저장했습니다',
  ],
});
