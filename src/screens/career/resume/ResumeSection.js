export function ResumeSection() {
    return null;
}
