export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const clickButton = (scope, name) => getButton(scope, name).click();

export const getDialog = (page, name) => page.getByRole('dialog', { name });
