export function RecruiterCareerScreen() {
    return null;
}
