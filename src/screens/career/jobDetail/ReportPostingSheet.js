export function ReportPostingSheet() {
    return null;
}
