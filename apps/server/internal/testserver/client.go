package testserver

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
)

// Password is the password of every account that RegisterUser creates.
const Password = "correct horse battery"

// httpClient waits for "100 Continue" as long as for any response. The default client sends the
// body after 1 s, which a busy host can exceed.
var httpClient = &http.Client{Transport: &http.Transport{ExpectContinueTimeout: WaitTimeout}}

// Client calls the API as one device. It checks every response against the OpenAPI contract.
type Client struct {
	api.SessionGrant

	BaseURL string
	Device  api.Device

	t *testing.T
}

// NewClient returns a signed-out client of the server at baseURL.
func NewClient(t *testing.T, baseURL string) *Client {
	t.Helper()
	return &Client{t: t, BaseURL: baseURL, Device: api.Device{ID: uuid.NewString(), Name: "Pixel 9", Platform: api.PlatformAndroid}}
}

// NewClient returns a signed-out client.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.URL)
}

// RegisterUser returns a client that is signed in to a new account.
func (s *Server) RegisterUser() *Client {
	s.t.Helper()
	client := s.NewClient()
	client.Register(uuid.NewString()+"@inkfold.test", Password).RequireStatus(http.StatusCreated)
	return client
}

// AddDevice returns a client of s with a new session of the account of client.
func (s *Server) AddDevice(client *Client) *Client {
	s.t.Helper()
	other := s.NewClient()
	other.Login(client.Email, Password).RequireStatus(http.StatusOK)
	return other
}

// Register requests an account and keeps the session on success.
func (c *Client) Register(email, password string) Response {
	c.t.Helper()
	return c.requestSession("/auth/register", email, password)
}

// Login requests a session and keeps it on success.
func (c *Client) Login(email, password string) Response {
	c.t.Helper()
	return c.requestSession("/auth/login", email, password)
}

// RefreshAccessToken requests an access token and keeps it on success.
func (c *Client) RefreshAccessToken() Response {
	c.t.Helper()
	response := c.Send(http.MethodPost, "/auth/refresh", api.RefreshTokenRequest{RefreshToken: c.RefreshToken})
	response.DecodeJSON(&c.SessionGrant)
	return response
}

// Send sends a request with the client's access token. See NewRequest for body.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	return c.SendRequest(c.NewRequest(method, path, body))
}

// NewRequest builds a request with the client's access token. A body that is nil, a string or an
// io.Reader is sent as it is; any other value is encoded as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	c.t.Helper()
	var reader io.Reader
	switch body := body.(type) {
	case nil:
	case io.Reader:
		reader = body
	case string:
		reader = strings.NewReader(body)
	default:
		reader = bytes.NewReader(EncodeJSON(c.t, body))
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, reader)
	require.NoError(c.t, err)
	// A spare keep-alive connection that never carried a request would delay the shutdown.
	request.Close = true
	request.Header.Set("Content-Type", "application/json")
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	return request
}

// SendRequest sends request and reads the whole response.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	response, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	return readResponse(c.t, response)
}

// NewUploadRequest builds the multipart upload of content, which it does not buffer.
func (c *Client) NewUploadRequest(mediaID string, content io.Reader) *http.Request {
	c.t.Helper()
	var framing bytes.Buffer
	form := multipart.NewWriter(&framing)
	_, err := form.CreateFormFile("file", "résumé 1.html")
	require.NoError(c.t, err)
	header := framing.String()
	framing.Reset()
	require.NoError(c.t, form.Close())
	request := c.NewRequest(http.MethodPut, "/media/"+mediaID, io.MultiReader(strings.NewReader(header), content, &framing))
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// UploadMedia stores content under a new media id, which it returns.
func (c *Client) UploadMedia(content []byte) string {
	c.t.Helper()
	mediaID := uuid.NewString()
	c.SendRequest(c.NewUploadRequest(mediaID, bytes.NewReader(content))).RequireStatus(http.StatusNoContent)
	return mediaID
}

// DownloadMedia requests a whole file.
func (c *Client) DownloadMedia(mediaID string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, "/media/"+mediaID, nil)
}

// EncodeJSON returns the JSON of value. A jsontext.Value in it keeps its defects.
func EncodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value, json.Deterministic(true), json.FormatNilMapAsNull(true),
		jsontext.PreserveRawStrings(true), jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	require.NoError(t, err)
	return data
}

func (c *Client) requestSession(path, email, password string) Response {
	c.t.Helper()
	response := c.Send(http.MethodPost, path, api.SignInRequest{Email: email, Password: password, Device: c.Device})
	response.DecodeJSON(&c.SessionGrant)
	return response
}
