import { readFileText } from '../../src/controllers/incomingFile';

test('an oversized file is refused without being read', async () => {
  const file = { name: 'a.csv', size: 21 * 1024 * 1024, readBytes: jest.fn() };
  await expect(readFileText(file, 'notUtf8Csv')).rejects.toThrow('fileTooLarge');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each(['latin1', 'utf16le'])('%s text is refused', async (encoding) => {
  const file = {
    name: 'a.csv',
    size: 10,
    readBytes: async () => Buffer.from('\ufeffGröße', encoding),
  };
  await expect(readFileText(file, 'notUtf8Csv')).rejects.toThrow('notUtf8Csv');
});
