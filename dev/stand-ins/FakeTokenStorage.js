const TOKEN_KEY = 'leadlight.sessionToken';

export class FakeTokenStorage {
  async getToken() {
    return localStorage.getItem(TOKEN_KEY);
  }

  async setToken(token) {
    localStorage.setItem(TOKEN_KEY, token);
  }

  async clearToken() {
    localStorage.removeItem(TOKEN_KEY);
  }
}
