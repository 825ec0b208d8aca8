import { chooseFiles, describeFile } from './fileChooser';

const EXTENSIONS_BY_KIND = {
    resume: '.pdf,.hwp,.hwpx,.doc,.docx',
    table: '.csv,.txt,.xlsx,.xlsb,.xls',
};

export const documentPicker = {
    async pickDocument(kind) {
        const [file] = await chooseFiles({ accept: EXTENSIONS_BY_KIND[kind] });
        return file ? describeFile(file) : null;
    },
    deleteCopy: async ({ uri }) => URL.revokeObjectURL(uri),
};
