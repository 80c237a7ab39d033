package testserver

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// ProxyState is how a Proxy treats connections.
type ProxyState int

// The states of a Proxy.
const (
	// Forwarding passes traffic to the real server.
	Forwarding ProxyState = iota
	// Disconnecting closes every connection, as a stopped server does.
	Disconnecting
	// Unresponsive accepts connections and never answers, as a hung server does.
	Unresponsive
)

// Proxy lets a test interrupt its own connections to a server without affecting other tests.
type Proxy struct {
	// URL replaces the real server's URL.
	URL string

	mutex         sync.Mutex
	state         ProxyState
	targetAddress string
	connections   []net.Conn
}

// StartPostgresProxy runs a Proxy for databaseURL until the end of the test.
func StartPostgresProxy(t *testing.T, databaseURL string) *Proxy {
	t.Helper()
	connectionConfig, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(connectionConfig.Host, connectionConfig.Port)
	return startProxy(t, databaseURL, network, address)
}

// StartRedisProxy runs a Proxy for redisURL until the end of the test.
func StartRedisProxy(t *testing.T, redisURL string) *Proxy {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	return startProxy(t, redisURL, options.Network, options.Addr)
}

// StartHTTPProxy runs a Proxy until the end of the test. SetTargetAddress names its server.
func StartHTTPProxy(t *testing.T) *Proxy {
	t.Helper()
	return startProxy(t, "http://", "tcp", "")
}

// SetTargetAddress sets the address that new connections are forwarded to.
func (p *Proxy) SetTargetAddress(address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.targetAddress = address
}

// SetState closes the open connections and applies state to new ones.
func (p *Proxy) SetState(state ProxyState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.state, p.connections = state, nil
}

func startProxy(t *testing.T, targetURL, network, address string) *Proxy {
	t.Helper()
	proxyURL, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener := listenOnLoopback(t)
	proxyURL.Host = listener.Addr().String()
	proxy := &Proxy{URL: proxyURL.String(), targetAddress: address}
	t.Cleanup(func() { proxy.SetState(Disconnecting) })
	dialTarget := func(address string) (net.Conn, error) {
		return new(net.Dialer).DialContext(t.Context(), network, address)
	}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.serveConnection(client, dialTarget)
		}
	}()
	return proxy
}

func (p *Proxy) serveConnection(client net.Conn, dialTarget func(address string) (net.Conn, error)) {
	defer client.Close()
	p.mutex.Lock()
	state, targetAddress := p.state, p.targetAddress
	p.connections = append(p.connections, client)
	p.mutex.Unlock()

	switch state {
	case Disconnecting:
	case Unresponsive:
		_, _ = io.Copy(io.Discard, client)
	case Forwarding:
		target, err := dialTarget(targetAddress)
		if err != nil {
			return
		}
		go func() {
			defer target.Close()
			_, _ = io.Copy(target, client)
		}()
		_, _ = io.Copy(client, target)
	}
}
